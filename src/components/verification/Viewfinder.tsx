import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useAction } from "@/lib/actions/useAction";
import { compressSelfie } from "@/lib/verification/compressSelfie";
import { colors, radius } from "@/theme";

import { Page } from "../ui/Page";
import { ServerButton } from "../ui/ServerButton";
import { Txt } from "../ui/Txt";

const OVAL = "M150 60a100 135 0 1 0 0 270a100 135 0 1 0 0-270z";

/** A 3:4 picture that leaves room for the buttons on a short phone. */
export function PhotoFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.frame, { maxWidth: useWindowDimensions().height * 0.42 }]}>
      {children}
    </View>
  );
}

export type SelfieCameraProps = { onPhoto: (uri: string) => void };

type Props = SelfieCameraProps & {
  ready: boolean;
  capture: () => Promise<string>;
  children: ReactNode;
};

/** The face oval over a camera's preview, and the shutter. */
export function Viewfinder({ ready, capture, onPhoto, children }: Props): ReactNode {
  const { run, busy } = useAction(async () => onPhoto(await compressSelfie(await capture())));
  return (
    <Page
      footer={
        <ServerButton
          label="Take photo"
          icon="camera-outline"
          disabled={!ready}
          busy={busy}
          onPress={run}
        />
      }
    >
      <PhotoFrame>
        {children}
        <Svg viewBox="0 0 300 400" style={StyleSheet.absoluteFill}>
          <Path d={`M0 0h300v400H0z${OVAL}`} fillRule="evenodd" fill={colors.scrim} />
          <Path d={OVAL} fill="none" stroke={colors.paper} strokeWidth={3} />
        </Svg>
      </PhotoFrame>
      <Txt color="muted" centred>
        Fit your face in the oval, in good light.
      </Txt>
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: 3 / 4,
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});
