import { newHolder, withClub } from "../support/backend";

let holder;
beforeAll(async () => {
  holder = await newHolder();
});
const save = (keyType, keyValue, by = holder) =>
  by.call("save-destination", { holderName: "  Ana   Ribeiro ", keyType, keyValue });

test.each([
  ["US", "email", " Ana@Example.COM ", "ana@example.com"],
  ["US", "phone", "\u202a(212) 555-0142\u202c", "+12125550142"],
  ["US", "phone", "+55 11 96123-4567", "+5511961234567"],
  ["US", "tax_id", "123-45-6789", "123456789"],
  ["US", "random", "AbC1 2345-x", "AbC12345-x"],
  ["BR", "phone", "(21) 99876-5432", "+5521998765432"],
  ["BR", "tax_id", "529.982.247-25", "52998224725"],
  ["BR", "tax_id", "12.abc.345/01de-35", "12ABC34501DE35"],
  ["BR", "random", "123E4567E89B12D3A456426614174000", "123e4567-e89b-12d3-a456-426614174000"],
])("in %s, the %s key %s is stored as %s, and only once", (country, type, typed, stored) =>
  withClub({ country }, async () => {
    const { id } = await save(type, typed);
    expect(await holder.rows("payout_destinations")).toContainEqual(
      expect.objectContaining({ id, holder_name: "Ana Ribeiro", key_value: stored }),
    );
    expect((await save(type, stored)).code).toBe("duplicate_destination");
  }),
);

test.each([
  ["US", "email", "ana@example"],
  ["US", "phone", "555-0142"],
  ["US", "phone", "ana@example.com"],
  ["US", "tax_id", "12"],
  ["BR", "tax_id", "529.982.247-26"],
  ["BR", "random", "not-a-random-key"],
])("in %s, the %s key %s is refused", (country, type, typed) =>
  withClub({ country }, async () => {
    expect(await save(type, typed)).toMatchObject({ status: 422, code: "invalid_key" });
  }),
);

test("a holder keeps at most 20, and each raises a security notice", async () => {
  const keen = await newHolder();
  const replies = await Promise.all(
    Array.from({ length: 23 }, (_, i) => save("email", `a${i}@example.com`, keen)),
  );
  expect(replies.filter((reply) => reply.code === "too_many_destinations")).toHaveLength(3);
  expect((await keen.rows("notifications")).map((notice) => notice.kind)).toEqual(
    Array(20).fill("security"),
  );
});

test("a request keeps its copy of a deleted destination", async () => {
  const owner = await newHolder({ balance: 10000 });
  await owner.withdraw(5000);
  await holder.call("delete-destination", { destinationId: owner.destinationId });
  expect(await owner.rows("payout_destinations")).toHaveLength(1);
  await owner.call("delete-destination", { destinationId: owner.destinationId });
  expect(await owner.rows("payout_destinations")).toEqual([]);
  expect(await owner.rows("office_open_withdrawals")).toMatchObject([{ key_value: owner.email }]);
});
