import { renderRouter, screen } from "expo-router/testing-library";

test("a build with a setting missing says which", async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_SUPABASE_URL: "https://club.example",
    EXPO_PUBLIC_SUPABASE_ANON_KEY: " ",
  });
  await renderRouter("./app");
  expect(await screen.findByText(/^Set EXPO_PUBLIC_SUPABASE_ANON_KEY as/)).toBeOnTheScreen();
}, 300_000);
