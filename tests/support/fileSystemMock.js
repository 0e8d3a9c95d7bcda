/** An in-memory model of the expo-file-system classes, with their documented failures. */
export const fileContents = new Map();

export const Paths = { document: "file:///documents", cache: "file:///cache" };

export class Directory {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
  }

  create() {}
}

export class File extends Directory {
  get name() {
    return this.uri.split("/").pop();
  }

  get exists() {
    return fileContents.has(this.uri);
  }

  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`File already exists: ${this.uri}`);
    this.write("");
  }

  write(content) {
    fileContents.set(this.uri, content);
  }

  async base64() {
    return btoa(fileContents.get(this.uri));
  }

  delete() {
    if (!fileContents.delete(this.uri)) throw new Error(`File does not exist: ${this.uri}`);
  }

  async move(destination, options) {
    destination.create(options);
    destination.write(fileContents.get(this.uri));
    this.delete();
  }
}
