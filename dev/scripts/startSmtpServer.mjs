// An SMTP server on loopback for the server's tests. It prints each message as a line of JSON.
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";

const server = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  onData(stream, session, callback) {
    text(stream).then((content) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      console.log(JSON.stringify({ recipients, content }));
      callback();
    }, callback);
  },
});
// A client that rejects the built-in certificate ends its connection with an error.
server.on("error", (error) => console.error(error.message));
server.listen(Number(process.argv[2]), "127.0.0.1", () => console.log("ready"));
