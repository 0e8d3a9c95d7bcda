import { getFollowUpId } from "./calls";

test("derives the same follow-up id as the server", () => {
  expect(getFollowUpId("0b0f7f0e-5d0a-4f43-9d3c-1f6a2b7c8d90")).toBe(
    "a96c5706-2003-5214-be1a-ccb1ad5a8b94",
  );
});
