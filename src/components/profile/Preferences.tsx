import { type ReactNode, useState } from "react";

import { useAction } from "@/lib/actions/useAction";
import { useBlocker } from "@/lib/actions/useBlocker";
import { useOverview } from "@/lib/cache/useOverview";
import { openSettings } from "@/lib/device/openSettings";
import { savePreferences } from "@/lib/profile/savePreferences";
import { usePushPermission } from "@/lib/push/usePushPermission";
import type { Holder } from "@/types/account";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Toggle } from "../ui/Toggle";
import { Txt } from "../ui/Txt";

type Change = Partial<Holder["prefs"]>;

export function Preferences(): ReactNode {
  const saved = useOverview().holder.prefs;
  const permission = usePushPermission();
  const blocker = useBlocker();
  const [change, setChange] = useState<Change>({});
  const { run, busy, refusal } = useAction((next: Change) => {
    setChange(next);
    return savePreferences(next);
  });
  // A switch moves at once, and moves back if the save fails.
  const prefs = {
    ...saved,
    push_enabled: saved.push_enabled && permission === "granted",
    ...(busy && change),
  };
  const disabled = busy || blocker !== null;
  const denied = permission === "denied";
  return (
    <Card>
      <Txt kind="title" role="heading">
        Notification preferences
      </Txt>
      <Toggle
        label="Push notifications"
        detail={denied ? "Off in system settings" : "Withdrawals, credits and account updates"}
        value={prefs.push_enabled}
        disabled={disabled || denied}
        onChange={(push_enabled) => run({ push_enabled })}
      />
      {denied && <Button label="Open settings" look="outlined" onPress={openSettings} />}
      <Toggle label="Security alerts" detail="Always on" value disabled />
      <Toggle
        label="Marketing"
        detail="News and offers from the club"
        value={prefs.marketing}
        disabled={disabled}
        onChange={(marketing) => run({ marketing })}
      />
      {blocker ? (
        <Txt kind="small" color="muted">
          {blocker}
        </Txt>
      ) : (
        <Banner text={refusal?.message} />
      )}
    </Card>
  );
}
