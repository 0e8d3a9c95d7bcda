import { html } from "./html";

test("escapes interpolated text", () => {
  expect(String(html`<p>${`<b>"A&B"</b>`}</p>`)).toBe(
    "<p>&lt;b&gt;&quot;A&amp;B&quot;&lt;/b&gt;</p>",
  );
});

test("keeps nested templates as markup", () => {
  const items = ["<", "b"].map((text) => html`<i>${text}</i>`);

  expect(String(html`<p>${items}</p>`)).toBe("<p><i>&lt;</i><i>b</i></p>");
});

test("omits null and false but keeps zero", () => {
  expect(String(html`${null}${false}${0}`)).toBe("0");
});
