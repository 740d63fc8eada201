import { type ReactNode, useEffect, useState } from "react";

import { syncNow } from "@/lib/sync/syncNow";

import { Message } from "../ui/Message";

/** For a link to something that the cache lacks. The screen fills in by itself if a sync brings it. */
export function NotHereYet({ thing }: { thing: string }): ReactNode {
  const [looked, setLooked] = useState(false);
  useEffect(() => void syncNow().then(() => setLooked(true)), []);
  if (!looked) return <Message title={`Looking for this ${thing}`} />;
  return (
    <Message
      icon="search-outline"
      title={`Couldn’t find this ${thing}`}
      text="It may belong to another account, or may not have reached this phone yet. Pull down to look again."
    />
  );
}
