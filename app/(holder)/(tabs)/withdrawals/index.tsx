import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { layout } from "@/components/ui/layout";
import { List } from "@/components/ui/List";
import { Message } from "@/components/ui/Message";
import { Segments } from "@/components/ui/Segments";
import { UnconfirmedBanner } from "@/components/withdrawals/UnconfirmedBanner";
import { WithdrawalRow } from "@/components/withdrawals/WithdrawalRow";
import { WithdrawButton } from "@/components/withdrawals/WithdrawButton";
import { useFollowing } from "@/lib/sync/useAutoSync";
import { isOpen } from "@/lib/withdrawals/progress";
import { useWithdrawals, type WithdrawalGroup } from "@/lib/withdrawals/useWithdrawals";

const GROUP_NAMES = { all: "All", open: "Open", finished: "Finished" };
const EMPTY = {
  all: { title: "No withdrawals yet", text: "When you request one, you can follow it here." },
  open: { title: "No open requests", text: "Nothing is waiting for the club." },
  finished: {
    title: "No finished requests",
    text: "Paid, rejected and cancelled requests show here.",
  },
};

export default function Withdrawals(): ReactNode {
  const [group, setGroup] = useState<WithdrawalGroup>("all");
  const { rows, loadMore } = useWithdrawals(group);
  useFollowing(rows?.some(isOpen) ?? false);
  return (
    <List
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <WithdrawalRow withdrawal={item} />}
      onEndReached={loadMore}
      ListHeaderComponent={
        <View style={layout.padded}>
          <UnconfirmedBanner />
          <WithdrawButton label="New withdrawal" />
          <Segments label="Show" names={GROUP_NAMES} value={group} onChange={setGroup} />
        </View>
      }
      ListEmptyComponent={rows && <Message icon="arrow-up-circle-outline" {...EMPTY[group]} />}
    />
  );
}
