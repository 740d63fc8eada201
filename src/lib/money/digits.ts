/** The code point of zero in the scripts that phone keypads offer. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

/** Rewrites digits and separators of other scripts as 0 to 9, "." and ",". */
export function latinDigits(text: string): string {
  return text.replace(/[^ -~]/g, (char) => {
    if (char === "٫" || char === "．") return ".";
    if (char === "٬" || char === "，") return ",";
    const point = char.charCodeAt(0);
    const zero = ZEROS.find((each) => point >= each && point <= each + 9);
    return zero ? String(point - zero) : char;
  });
}
