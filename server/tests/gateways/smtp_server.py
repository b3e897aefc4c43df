"""An SMTP server that records what it receives."""

import base64
import email
import email.policy
from socketserver import BaseRequestHandler, TCPServer


class MockSmtpServer(TCPServer):
    def __init__(self, security, tls_context):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.security = security
        self.tls_context = tls_context
        self.messages = []
        self.credentials = []

    def handle_error(self, request, client_address):
        """A client that refuses the certificate aborts the handshake, as the tests expect."""


class SmtpHandler(BaseRequestHandler):
    def handle(self):
        self.reader = self.request.makefile("rb")
        if self.server.security == "tls":
            self.start_tls()
        self.send_reply("220 ready")
        while line := self.reader.readline():
            command, *arguments = line.decode().split()
            self.handle_command(command.upper(), arguments)

    def finish(self):
        self.request.close()

    def handle_command(self, command, arguments):
        if command == "EHLO":
            extension = "STARTTLS" if self.server.security == "starttls" else "HELP"
            self.send_reply(f"250-mock\r\n250-{extension}\r\n250 AUTH PLAIN")
        elif command == "STARTTLS":
            self.send_reply("220 ready")
            self.start_tls()
        elif command == "AUTH":
            _, username, password = base64.b64decode(arguments[1]).decode().split("\0")
            self.server.credentials.append((username, password))
            self.send_reply("235 accepted")
        elif command == "DATA":
            self.send_reply("354 continue")
            data = b"".join(iter(self.reader.readline, b".\r\n"))
            self.server.messages.append(email.message_from_bytes(data, policy=email.policy.default))
            self.send_reply("250 accepted")
        else:
            self.send_reply("221 closing" if command == "QUIT" else "250 accepted")

    def start_tls(self):
        self.request = self.server.tls_context.wrap_socket(self.request, server_side=True)
        self.reader = self.request.makefile("rb")

    def send_reply(self, text):
        self.request.sendall(f"{text}\r\n".encode())
