"""Schemathesis over `openapi.json`, against a scratch server. Run with `python -m tools.fuzz`."""

import subprocess
from contextlib import closing
from pathlib import Path
from typing import Annotated

import typer

from bluebell.meals.analyser.service import get_backbone_path
from dev.logins import LoginKind
from tools.benchmark.case import Round
from tools.benchmark.cases import community
from tools.harness.client import LOOPBACK_HOST, Client
from tools.harness.deployment import SERVER_DIRECTORY, build_script_command, open_scratch_deployment

SESSION_ENDING_OPERATION_IDS = ("delete_account", "sign_out")


def _create_path_parameters(current: Round) -> dict[str, object]:
    """Return the ids of existing rows. With random ids, most operations would stop at a 404."""
    current.client.require_success(
        current.member.build_request("PATCH", "/me/profile", {"acceptedGuidelines": True})
    )
    return {
        "video_id": current.fetch_item("/videos")["id"],
        "recipe_id": current.fetch_item("/recipes")["id"],
        "package_id": current.fetch_item("/packages")["id"],
        "member_id": current.stranger_id,
        "post_id": community.create_post(current),
        "comment_id": community.create_comment(current),
        "session_id": community.create_live_session(current),
        "question_id": community.create_question(current),
    }


def fuzz_api(*options: str) -> int:
    """Run Schemathesis on `/admin` as an admin and on the rest as a member, and return an exit code."""
    with open_scratch_deployment() as deployment:
        api = deployment.start_api()
        member, admin = deployment.create_member(), deployment.create_member(LoginKind.COACH)
        stranger = deployment.create_member()
        api.wait_until_serving()
        with closing(Client(api.port)) as client:
            parameters = _create_path_parameters(Round(0, member, admin, stranger.id, client, deployment))
        lines = ["[parameters]", *(f'{name} = "{value}"' for name, value in parameters.items())]
        (deployment.directory / "schemathesis.toml").write_text("\n".join(lines))
        excluded_ids = list(SESSION_ENDING_OPERATION_IDS)
        if not get_backbone_path(deployment.settings).is_file():
            # Without its model the analyser answers 503 by design.
            excluded_ids.append("analyse_meal")
        command: list[str | Path] = [
            *build_script_command("schemathesis"),
            *("run", SERVER_DIRECTORY / "openapi.json"),
            f"--url=http://{LOOPBACK_HOST}:{api.port}",
            *("--checks=not_a_server_error", "--suppress-health-check=all", "--warnings=off"),
            *(f"--exclude-operation-id={operation_id}" for operation_id in excluded_ids),
            *options,
        ]
        exit_codes = [
            subprocess.call(
                [*command, f"--header=Authorization: Bearer {sender.token}", path_filter],
                cwd=deployment.directory,
            )
            for sender, path_filter in (
                (member, "--exclude-path-regex=^/admin"),
                (admin, "--include-path-regex=^/admin"),
            )
        ]
        print(*(line for line in api.log_path.read_text().splitlines() if '"stack"' in line), sep="\n")
        return int(any(exit_codes))


def run_long_fuzz(
    max_examples: Annotated[int, typer.Option(help="Per operation.")] = 100, seed: int = 1
) -> None:
    raise typer.Exit(
        fuzz_api(f"--max-examples={max_examples}", f"--seed={seed}", "--phases=coverage,fuzzing")
    )


if __name__ == "__main__":
    typer.run(run_long_fuzz)
