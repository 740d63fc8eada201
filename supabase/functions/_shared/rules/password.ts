/** Supabase Auth counts only A to Z as letters, and hashes at most 72 bytes. */
export function isStrongPassword(password: string): boolean {
  const length = [...password].length;
  return (
    length >= 8 &&
    length <= 64 &&
    new TextEncoder().encode(password).length <= 72 &&
    /[a-z]/i.test(password) &&
    /\d/.test(password)
  );
}
