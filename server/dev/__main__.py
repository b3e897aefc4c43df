"""Runs the development server: `python -m dev`."""

import argparse
import asyncio
import logging
import signal
import socket
import sys
from types import FrameType

import uvicorn

from dev import databases
from dev.app import create_dev_app
from dev.demo.seed import seed_demo_data
from dev.logins import TEST_LOGINS
from stallbook.app import warm_up_process
from stallbook.logs import configure_logging


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        # Under `npm run dev`, Ctrl-C arrives twice, and uvicorn aborts on a second SIGINT.
        super().handle_exit(signal.SIGTERM, frame)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the dev server.")
    parser.add_argument("--host", default="127.0.0.1", help="default: %(default)s")
    parser.add_argument("--port", type=int, default=8000, help="default: %(default)s")
    parser.add_argument("--database-name", help="replaces the database name in DATABASE_URL")
    parser.add_argument("--reset", action="store_true", help="drop --database-name first")
    parser.add_argument("--no-demo-data", action="store_true", help="seed no demo businesses")
    parser.add_argument("--quiet", action="store_true", help="log only warnings and errors")
    arguments = parser.parse_args()
    if arguments.reset and not arguments.database_name:
        parser.error("--reset requires --database-name, so that dev data is never dropped")
    return arguments


def check_port_is_free(host: str, port: int) -> None:
    family = socket.AF_INET6 if ":" in host else socket.AF_INET
    try:
        socket.create_server((host, port), family=family).close()
    except (OSError, OverflowError) as error:
        sys.exit(
            f"Cannot listen on {host}:{port}: {error}\n"
            "Stop the program that uses this port, or choose another with --port."
        )


def set_up_database(arguments: argparse.Namespace) -> str:
    """Return the URL of the migrated database."""
    database_url = databases.get_database_url()
    if arguments.database_name:
        database_url = databases.replace_database_name(database_url, arguments.database_name)
    if arguments.reset:
        databases.drop_database(database_url)
    databases.prepare_database(database_url)
    return database_url


def main() -> None:
    arguments = parse_arguments()
    configure_logging()
    if arguments.quiet:
        logging.disable(logging.INFO)
    check_port_is_free(arguments.host, arguments.port)
    database_url = set_up_database(arguments)
    if not arguments.no_demo_data:
        asyncio.run(seed_demo_data(database_url))

    logins = ", ".join(f"{login.contact} ({login.role})" for login in TEST_LOGINS)
    print(f"API: http://{arguments.host}:{arguments.port}")
    print(f"Test logins: {logins}")
    print("Sign-in codes appear in this log and in the dev panel.", flush=True)
    logging.getLogger("dev").setLevel(logging.INFO)
    app = create_dev_app(database_url)
    warm_up_process(app)
    config = uvicorn.Config(
        app, arguments.host, arguments.port, log_level="warning", timeout_graceful_shutdown=3
    )
    DevServer(config).run()


if __name__ == "__main__":
    try:
        main()
    except databases.DatabaseSetupError as error:
        sys.exit(str(error))
    except KeyboardInterrupt:
        sys.exit(130)
