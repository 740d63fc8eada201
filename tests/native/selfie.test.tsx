import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Linking } from "react-native";
import { useCameraPermission, usePhotoOutput, VisionCamera } from "react-native-vision-camera";

import { SelfieCamera } from "@/components/verification/SelfieCamera";
import { OverviewContext } from "@/lib/cache/useOverview";

// A 4032×3024 photo with EXIF orientation 6, which the native module turns upright as it loads.
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => {
      let [width, height] = [3024, 4032];
      return {
        resize: (to) =>
          ([width, height] = [
            to.width ?? (width * to.height) / height,
            to.height ?? (height * to.width) / width,
          ]),
        renderAsync: async () => ({
          width,
          height,
          saveAsync: async ({ format, compress }) => ({
            uri: `${width}x${height}@${compress}.${format}`,
          }),
        }),
      };
    },
  },
}));

const onPhoto = jest.fn();
const show = () =>
  render(
    <OverviewContext value={{ holder: { account: { state: "active" } } }}>
      <SelfieCamera onPhoto={onPhoto} />
    </OverviewContext>,
  );

test("a refused permission is asked for once, explained, and leads to the settings", async () => {
  const requestPermission = jest.fn(async () => false);
  useCameraPermission.mockReturnValue({
    hasPermission: false,
    canRequestPermission: true,
    requestPermission,
  });
  await show();
  await fireEvent.press(await screen.findByText("Open settings"));
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a phone is called unsupported only once it is known to have no front camera", async () => {
  const looking = Promise.withResolvers();
  useCameraPermission.mockReturnValue({ hasPermission: true });
  VisionCamera.createDeviceFactory.mockReturnValue(looking.promise);
  await show();
  expect(screen.getByText("Starting the camera")).toBeOnTheScreen();
  looking.resolve({ getDefaultCamera: () => undefined });
  expect(await screen.findByText("Device not supported")).toBeOnTheScreen();
});

test("a photo becomes an upright 810×1080 JPEG, and the original is deleted", async () => {
  const original = new File(Paths.cache, "original.jpg");
  await original.write("photo");
  useCameraPermission.mockReturnValue({ hasPermission: true });
  VisionCamera.createDeviceFactory.mockResolvedValue({ getDefaultCamera: (id) => ({ id }) });
  usePhotoOutput.mockReturnValue({
    capturePhotoToFile: async () => ({ filePath: original.uri.replace("file://", "") }),
  });
  await show();
  await screen.findByText("Take photo");
  await fireEvent(screen.container.queryAll((node) => node.type === "Camera")[0], "started");
  await fireEvent.press(screen.getByText("Take photo"));
  await waitFor(() => expect(onPhoto).toHaveBeenCalledWith("810x1080@0.8.jpeg"));
  expect(original.exists).toBe(false);
});
