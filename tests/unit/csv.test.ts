import Papa from "papaparse";

import { csvRows } from "@/lib/export/csv";

import { money } from "../support/money";

const cellsFor = (text) => {
  const row = {
    occurred_at: 0,
    type: "debit",
    direction: "out",
    amount_minor: 123456,
    balance_after_minor: 5,
  };
  return Papa.parse(csvRows([{ ...row, description: text, reference: text }], money("USD")), {
    delimiter: ",",
  }).data[0];
};

test.each([
  "=1+1",
  "+1",
  "-2+3",
  "@SUM(A1)",
  " =1",
  "=A1\nmore",
  "00123",
  "12345678901234567890",
  "1/2",
  "12E5",
  "MAR-26",
  "TRUE",
])("%j is marked as text", (text) =>
  expect(cellsFor(text).slice(2)).toEqual([`'${text}`, `'${text}`, "-1234.56", "0.05"]),
);

test.each(['Bônus, "março"', "two\nlines", "March commission", "COM-260105", "Marketing 2026"])(
  "%j is left as it is",
  (text) => {
    expect(cellsFor(text)[2]).toBe(text);
  },
);
