import { type ReactNode, useState } from "react";

import { Preferences } from "@/components/profile/Preferences";
import { ProfileForm } from "@/components/profile/ProfileForm";
import { ProfileLinks } from "@/components/profile/ProfileLinks";
import { SignOutSheet } from "@/components/security/SignOutSheet";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { usePull } from "@/components/ui/usePull";

export default function Profile(): ReactNode {
  const [leaving, setLeaving] = useState(false);
  return (
    <Page refreshControl={usePull()}>
      <ProfileForm />
      <ProfileLinks />
      <Preferences />
      <Button label="Sign out" look="danger" onPress={() => setLeaving(true)} />
      {leaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </Page>
  );
}
