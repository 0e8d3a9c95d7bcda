/** Opens the browser's file dialog, with `attributes` of a file input. */
export function chooseFiles(attributes) {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", ...attributes });
    input.addEventListener("change", () => resolve([...input.files]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}
