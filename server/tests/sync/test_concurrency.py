from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from tests.support.database import count_rows
from tests.support.device import EMAIL, PASSWORD, Device, extract_code
from tests.support.records import build_key, build_position, build_subscription

WRITER_COUNT = 4
BATCH_COUNT = 25


def run_simultaneously(*functions):
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


def upload_batches(device, writer_index):
    """Alternate between the tables and between slow and fast batches, and return the keys."""
    uploaded_keys = set()
    for batch_index in range(BATCH_COUNT):
        batch_size = 40 if batch_index % 3 == 0 else 1
        names = [f"{writer_index}-{batch_index}-{index}" for index in range(batch_size)]
        if (writer_index + batch_index) % 2:
            device.put_positions(*map(build_position, names))
        else:
            device.put_subscriptions(*map(build_subscription, names))
        uploaded_keys.update(map(build_key, names))
    return uploaded_keys


def test_reader_following_concurrent_writers_misses_no_row(app, device):
    writers = [Device.log_in(app) for _ in range(WRITER_COUNT)]
    pulled_keys, cursor, is_caught_up = set(), None, False

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        uploads = [executor.submit(upload_batches, w, index) for index, w in enumerate(writers)]
        while not is_caught_up:
            are_uploads_done = all(upload.done() for upload in uploads)
            page = device.pull(cursor)
            cursor = page["cursor"]
            pulled_keys.update(position["episodeKey"] for position in page["positions"])
            pulled_keys.update(subscription["feedKey"] for subscription in page["subscriptions"])
            is_caught_up = are_uploads_done and not page["hasMore"]

    assert pulled_keys == set().union(*(upload.result() for upload in uploads))


def test_concurrent_batches_in_opposite_key_order_both_succeed(app, device):
    other_device = Device.log_in(app)
    positions = list(map(build_position, range(500)))

    responses = run_simultaneously(
        lambda: device.put_positions(*positions),
        lambda: other_device.put_positions(*reversed(positions)),
    )

    assert [response.status_code for response in responses] == [200, 200]


@pytest.mark.parametrize("batch_size", [1, 10, 30, 60, 100, 200, 500])
def test_deletion_racing_uploads_leaves_no_row_in_any_table(app, device, batch_size):
    writers = Device.log_in(app), Device.log_in(app)

    deletion, *uploads = run_simultaneously(
        lambda: device.client.delete("/account"),
        lambda: writers[0].put_positions(*map(build_position, range(batch_size))),
        lambda: writers[1].put_subscriptions(*map(build_subscription, range(batch_size))),
    )

    assert deletion.status_code == 200
    assert {upload.status_code for upload in uploads} <= {200, 401}
    assert count_rows(app) == {}


def test_concurrent_signups_with_one_email_create_one_account(app):
    def sign_up():
        body = {"email": EMAIL, "password": PASSWORD}
        return app.test_client().post("/auth/signup", json=body).status_code

    assert sorted(run_simultaneously(sign_up, sign_up, sign_up)) == [200, 409, 409]


def test_concurrent_uses_of_one_code_sign_in_once(app, client, mailbox):
    client.post("/auth/link-request", json={"email": EMAIL})

    def verify_code():
        body = {"email": EMAIL, "code": extract_code(mailbox[0].subject)}
        return app.test_client().post("/auth/link-verify", json=body).status_code

    assert sorted(run_simultaneously(verify_code, verify_code, verify_code)) == [200, 400, 400]
