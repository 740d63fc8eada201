import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DestinationFields } from "@/components/destinations/DestinationFields";
import { DestinationRow } from "@/components/destinations/DestinationRow";
import { Screen } from "@/components/shell/Screen";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconButton } from "@/components/ui/IconButton";
import { layout } from "@/components/ui/layout";
import { Message } from "@/components/ui/Message";
import { Page } from "@/components/ui/Page";
import { ServerButton } from "@/components/ui/ServerButton";
import { Sheet } from "@/components/ui/Sheet";
import { usePull } from "@/components/ui/usePull";
import { useOverview } from "@/lib/cache/useOverview";
import { deleteDestination } from "@/lib/destinations/deleteDestination";
import { describeKey } from "@/lib/destinations/keys";
import { useDestinationForm } from "@/lib/destinations/useDestinationForm";

export default function Destinations(): ReactNode {
  const { destinations } = useOverview().holder;
  const [adding, setAdding] = useState(false);
  const [deletingId, setDeletingId] = useState<string>();
  const deleting = destinations.find(({ id }) => id === deletingId);
  const form = useDestinationForm(() => setAdding(false));
  return (
    <Screen title="Payout destinations">
      <Page
        refreshControl={usePull()}
        footer={
          <ServerButton label="Add a destination" icon="add" onPress={() => setAdding(true)} />
        }
      >
        {destinations.length === 0 && (
          <Message
            icon="wallet-outline"
            title="No destinations yet"
            text="Add the bank key that your withdrawals should go to."
          />
        )}
        <View style={layout.bleed}>
          {destinations.map((each) => (
            <DestinationRow
              key={each.id}
              destination={each}
              end={
                <IconButton
                  icon="trash-outline"
                  label={`Delete ${describeKey(each)}`}
                  onPress={() => setDeletingId(each.id)}
                />
              }
            />
          ))}
        </View>
      </Page>
      {adding && (
        <Sheet title="Add a destination" onClose={() => setAdding(false)}>
          <DestinationFields form={form} />
        </Sheet>
      )}
      {deleting && (
        <ConfirmSheet
          title="Delete this destination?"
          text={`${deleting.holder_name}, ${describeKey(deleting)}. Requests that are already open still go there.`}
          confirmLabel="Yes, delete it"
          keepLabel="Keep it"
          action={() => deleteDestination(deleting.id)}
          onClose={() => setDeletingId(undefined)}
        />
      )}
    </Screen>
  );
}
