from bluebell.auth.models import User
from tools.harness.processes import wait_until


def wait_for_purge(deployment, member):
    wait_until(
        lambda: deployment.run_transaction(lambda session, _: session.get(User, member.id)) is None,
        "the worker has purged the account",
    )
