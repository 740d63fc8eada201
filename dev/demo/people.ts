import { PASSWORD, type Person } from "../backend/holders";

export const PEOPLE = {
  consultant: {
    email: "consultant@example.com",
    fullName: "Ana Ribeiro",
    role: "consultant",
    about: "three years of history, and can withdraw",
  },
  busy: {
    email: "busy@example.com",
    fullName: "Tomás Okafor",
    role: "consultant",
    about: "a request in every status, so at the limit of 3 open",
  },
  member: {
    email: "member@example.com",
    fullName: "Noor Lindqvist",
    role: "user",
    about: "a new member",
  },
  unverified: {
    email: "verify@example.com",
    fullName: "Caio Fontaine",
    role: "user",
    about: "must verify before withdrawing",
  },
  suspended: {
    email: "suspended@example.com",
    fullName: "Dana Whitlock",
    role: "user",
    about: "suspended",
  },
} satisfies Record<string, Person & { about: string }>;

export function describeLogins(): string {
  const lines = Object.values(PEOPLE).map(({ email, about }) => `  ${email.padEnd(26)}${about}`);
  return [`Demo logins, all with the password ${PASSWORD}`, ...lines].join("\n");
}
