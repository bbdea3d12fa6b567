import sys
from contextlib import suppress
from typing import Annotated

import typer

from dev.infrastructure import InfrastructureError
from dev.server import run_dev_server

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@app.command()
def run_server(
    host: str = "127.0.0.1",
    port: int = 8000,
    scratch: Annotated[
        bool, typer.Option(help="Use a temporary database, Redis prefix and media directory.")
    ] = False,
) -> None:
    """Run the API with its development stand-ins."""
    try:
        with suppress(KeyboardInterrupt):
            run_dev_server(host, port, is_scratch=scratch)
    except InfrastructureError as error:
        sys.exit(str(error))


app()
