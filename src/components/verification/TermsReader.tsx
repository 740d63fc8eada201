import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useAction } from "@/lib/actions/useAction";
import { useFetchedFact } from "@/lib/cache/useFetchedFact";
import { fullDate } from "@/lib/time/format";
import { acceptTerms, termsText } from "@/lib/verification/terms";
import { space } from "@/theme";
import type { Club } from "@/types/club";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Message } from "../ui/Message";
import { ServerButton } from "../ui/ServerButton";
import { Txt } from "../ui/Txt";

type Extent = { window: number; content: number; scrolled: number };

type Props = { terms: NonNullable<Club["terms"]>; onAccepted?: () => void; children?: ReactNode };

/** Key it by the version, so that new terms must be read anew. */
export function TermsReader({ terms, onAccepted, children }: Props): ReactNode {
  const { fact, error, refresh } = useFetchedFact(termsText(terms.version));
  const accept = useAction(() => acceptTerms(terms.version), onAccepted);
  const [read, setRead] = useState(false);
  const extent = useRef<Extent>({ window: 0, content: Infinity, scrolled: 0 });

  function measured(change: Partial<Extent>): void {
    const { window, content, scrolled } = Object.assign(extent.current, change);
    // Heights are fractional and offsets are rounded, so the end is never reached exactly.
    if (scrolled + window >= content - space.md) setRead(true);
  }

  return (
    <>
      {fact ? (
        <ScrollView
          testID="terms text"
          tabIndex={0}
          style={layout.fill}
          contentContainerStyle={layout.padded}
          scrollEventThrottle={16}
          onLayout={({ nativeEvent }) => measured({ window: nativeEvent.layout.height })}
          onContentSizeChange={(_, height) => measured({ content: height || Infinity })}
          onScroll={({ nativeEvent }) => measured({ scrolled: nativeEvent.contentOffset.y })}
        >
          <Txt kind="label" color="muted">
            Version {terms.version} · published {fullDate(terms.published_at)}
          </Txt>
          <Txt kind="lead">{fact.body}</Txt>
        </ScrollView>
      ) : (
        <View style={layout.fill}>
          <Message
            icon={error ? "cloud-offline-outline" : undefined}
            title={error ? "Couldn’t load the terms" : "Loading the terms"}
            text={error?.message}
          >
            {error && <Button label="Retry" look="outlined" onPress={refresh} />}
          </Message>
        </View>
      )}
      <SafeAreaView edges={["bottom"]}>
        <View style={layout.padded}>
          <Banner text={accept.refusal?.message} />
          <ServerButton
            label="Accept"
            disabled={!read}
            hint={read ? null : "Scroll to the end to accept"}
            busy={accept.busy}
            onPress={accept.run}
          />
          {children}
        </View>
      </SafeAreaView>
    </>
  );
}
