import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { BackHandler, Platform, Text } from "react-native";

import { DiscardPrompt } from "@/components/ui/DiscardPrompt";

const addBackListener = jest.spyOn(BackHandler, "addEventListener");

/** Emits the event of Android's back button, or of an iOS swipe that the stack has cancelled. */
async function triggerSystemBack() {
  if (Platform.OS === "android") {
    const [, handleBackPress] = addBackListener.mock.lastCall;
    await act(() => void handleBackPress());
  } else {
    const formScreen = screen.container.queryAll((node) => node.props.preventNativeDismiss).at(0);
    await fireEvent(formScreen, "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
  }
}

beforeEach(async () => {
  await renderRouter({
    _layout: () => <Stack />,
    index: () => <Text>Start</Text>,
    form: () => <DiscardPrompt hasUnsavedInput />,
  });
  await act(() => router.push("/form"));
});

test("the system's back action opens the prompt and keeps the form", async () => {
  await triggerSystemBack();
  expect(screen.getByText("Discard what you entered?")).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(true);
});

test("Discard completes the system's back action", async () => {
  await triggerSystemBack();
  await fireEvent.press(screen.getByText("Discard"));
  expect(router.canGoBack()).toBe(false);
});
