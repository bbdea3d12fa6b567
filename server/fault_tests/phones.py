"""Phones that sync and buy points without a pause, and resend a request until it is acknowledged."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from http.client import HTTPException
from threading import Event

from tools.benchmark.cases.account import build_points_purchase
from tools.harness import records
from tools.harness.client import Client, UnexpectedStatusError
from tools.harness.processes import wait_until

PHONE_COUNT = 4
RECORDS_PER_PUSH = 5
RETRY_DELAY_SEC = 0.05


class Phones:
    """All belong to one member, so their writes also contend for her locks."""

    def __init__(self, member):
        self.member = member
        self.acknowledged_record_ids = []
        self.acknowledged_purchases = []
        self.failed_requests = []
        self._is_stopping = Event()
        self._is_aborted = Event()
        self._runs = []

    def _send_until_acknowledged(self, client, request):
        while not self._is_aborted.is_set():
            try:
                response = client.send_request(request)
            except (OSError, HTTPException):
                pass
            else:
                if response.status < 300:
                    return
                if response.status != 503:
                    raise UnexpectedStatusError(request, response)
            self.failed_requests.append(request)
            time.sleep(RETRY_DELAY_SEC)

    def _write_until_stopped(self, port):
        with closing(Client(port)) as client:
            while not self._is_stopping.is_set():
                batch = [records.build_food(records.get_now()) for _ in range(RECORDS_PER_PUSH)]
                self._send_until_acknowledged(client, self.member.build_push("food", batch))
                self.acknowledged_record_ids.extend(record["id"] for record in batch)
                purchase = build_points_purchase(self.member)
                self._send_until_acknowledged(client, purchase)
                self.acknowledged_purchases.append(purchase)

    def wait_for_growth(self, requests):
        """Wait until `requests` has grown by more than the requests that can be in flight now."""
        expected_count = len(requests) + 2 * PHONE_COUNT

        def has_grown():
            for run in self._runs:
                if run.done():
                    run.result()
            return len(requests) >= expected_count

        wait_until(has_grown, f"{expected_count} requests are recorded")

    @contextmanager
    def write_continuously(self, port):
        """Writes succeed on entry, and must succeed again on exit."""
        with ThreadPoolExecutor(PHONE_COUNT) as executor:
            self._runs = [executor.submit(self._write_until_stopped, port) for _ in range(PHONE_COUNT)]
            try:
                self.wait_for_growth(self.acknowledged_purchases)
                yield
                self.wait_for_growth(self.acknowledged_purchases)
            except BaseException:
                self._is_aborted.set()
                raise
            finally:
                self._is_stopping.set()
        for run in self._runs:
            run.result()
