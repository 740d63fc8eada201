import { isStrongPassword } from "@rules/password";

import { codeForm, signInForm } from "@/lib/auth/forms";

test.each([
  ["abcdefg1", true],
  [`${"a".repeat(63)}1`, true],
  ["abcdef1", false],
  [`${"a".repeat(64)}1`, false],
  ["abcdefgh", false],
  ["12345678", false],
])("the password %s is allowed: %s", (password, allowed) => {
  expect(isStrongPassword(password)).toBe(allowed);
});

test("an address is tidied, and a password never is", () => {
  expect(signInForm.parse({ email: " Member@Example.com ", password: " x " })).toEqual({
    email: "member@example.com",
    password: " x ",
  });
});

test.each(["123 456", "123-456", "١٢٣٤٥٦", "Code: 123456"])("the code %s is read", (code) => {
  expect(codeForm.parse({ code, password: "abcdefg1" }).code).toBe("123456");
});
