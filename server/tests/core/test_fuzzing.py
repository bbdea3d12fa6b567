from tools.fuzz import fuzz_api


def test_generated_requests_cause_no_server_error():
    assert fuzz_api("--phases=fuzzing", "--max-examples=4", "--seed=1") == 0
