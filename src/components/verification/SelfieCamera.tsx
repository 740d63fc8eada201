import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import {
  Camera,
  type CameraDevice,
  useCameraPermission,
  usePhotoOutput,
  VisionCamera,
} from "react-native-vision-camera";

import { useConnection } from "@/lib/backend/connection";

import { CameraTrouble, type Trouble } from "./CameraTrouble";
import { type SelfieCameraProps, Viewfinder } from "./Viewfinder";

function FrontCamera({ onPhoto }: SelfieCameraProps): ReactNode {
  const foreground = useConnection((state) => state.foreground);
  const output = usePhotoOutput({ containerFormat: "jpeg" });
  const [ready, setReady] = useState(false);
  // The library's hook cannot tell "none" from "still looking", so the promise is used.
  const [device, setDevice] = useState<CameraDevice | Trouble>("starting");
  useEffect(() => {
    VisionCamera.createDeviceFactory()
      .then((cameras) => setDevice(cameras.getDefaultCamera("front") ?? "missing"))
      .catch(() => setDevice("failed"));
  }, []);
  if (typeof device === "string") return <CameraTrouble trouble={device} />;

  async function capture(): Promise<string> {
    return `file://${(await output.capturePhotoToFile({ flashMode: "off" }, {})).filePath}`;
  }
  return (
    <Viewfinder ready={ready} capture={capture} onPhoto={onPhoto}>
      <Camera
        device={device}
        outputs={[output]}
        isActive={foreground}
        resizeMode="cover"
        onStarted={() => setReady(true)}
        onError={() => setDevice("failed")}
        style={StyleSheet.absoluteFill}
      />
    </Viewfinder>
  );
}

export function SelfieCamera(props: SelfieCameraProps): ReactNode {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [asking, setAsking] = useState(canRequestPermission);
  useEffect(() => {
    if (asking) void requestPermission().finally(() => setAsking(false));
  }, [asking, requestPermission]);
  return hasPermission ? (
    <FrontCamera {...props} />
  ) : (
    <CameraTrouble trouble={asking ? "starting" : "denied"} />
  );
}
