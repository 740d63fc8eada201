import { type ReactNode, useEffect, useRef, useState } from "react";

import { CameraTrouble, type Trouble } from "./CameraTrouble";
import { type SelfieCameraProps, Viewfinder } from "./Viewfinder";

const TROUBLES: Partial<Record<string, Trouble>> = {
  NotAllowedError: "denied",
  NotFoundError: "missing",
};

export function SelfieCamera({ onPhoto }: SelfieCameraProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream | Trouble>("starting");
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: "user", height: 1440, aspectRatio: 3 / 4 },
    });
    opening.then(setStream, (error: Error) => setStream(TROUBLES[error.name] ?? "failed"));
    return () =>
      void opening.then(
        (opened) => opened.getTracks().forEach((track) => track.stop()),
        () => {},
      );
  }, []);

  useEffect(() => {
    if (video.current && typeof stream !== "string") video.current.srcObject = stream;
  }, [stream]);
  if (typeof stream === "string") return <CameraTrouble trouble={stream} />;

  async function capture(): Promise<string> {
    const frame = await createImageBitmap(video.current as HTMLVideoElement);
    const canvas = new OffscreenCanvas(frame.width, frame.height);
    canvas.getContext("2d")?.drawImage(frame, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob());
  }
  return (
    <Viewfinder ready={ready} capture={capture} onPhoto={onPhoto}>
      <video
        ref={video}
        aria-hidden
        autoPlay
        muted
        playsInline
        onPlaying={() => setReady(true)}
        style={{ height: "100%", objectFit: "cover", transform: "scaleX(-1)" }}
      />
    </Viewfinder>
  );
}
