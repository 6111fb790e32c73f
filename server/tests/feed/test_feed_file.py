import json
import os
from datetime import timedelta

import pytest
from sqlalchemy import select

from fanfare.models.tournament import Tournament
from tests.builders import NOW
from tests.feed_builders import build_feed, build_live_record
from tests.queries import load_match

VALID_FEED = json.dumps(
    build_feed(build_live_record(1, 0, venue="São Paulo")), indent=2, ensure_ascii=False
)


@pytest.fixture(autouse=True)
def valid_feed_file(feed_path):
    feed_path.write_text(VALID_FEED)


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
async def test_reads_crlf_file_in_each_unicode_encoding(worker, feed_path, session, encoding):
    feed_path.write_text(VALID_FEED, encoding=encoding, newline="\r\n")

    await worker.poll_feed()

    assert (await load_match(session)).venue == "São Paulo"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param("", "invalid JSON: Expecting value: line 1", id="empty"),
        pytest.param(VALID_FEED[:200], "invalid JSON: ", id="half written"),
        pytest.param("{}", "tournament is missing", id="no tournament"),
        pytest.param('{"teams": [], "teams": []}', "key 'teams' occurs twice", id="duplicate key"),
        pytest.param(VALID_FEED.ljust(5_000_001), "is larger than 5 MB", id="oversized"),
    ],
)
async def test_logs_cause_of_unreadable_feed(worker, feed_path, caplog, content, expected_message):
    feed_path.write_text(content)

    await worker.poll_feed()

    assert expected_message in caplog.text


async def test_unreadable_feed_keeps_time_of_last_valid_snapshot(worker, feed_path, session):
    modified_at = NOW - timedelta(minutes=6)
    os.utime(feed_path, (modified_at.timestamp(), modified_at.timestamp()))
    await worker.poll_feed()
    feed_path.write_text(VALID_FEED[:200])

    await worker.poll_feed()

    assert await session.scalar(select(Tournament.feed_updated_at)) == modified_at


async def test_logs_missing_file_once(worker, feed_path, caplog):
    feed_path.unlink()

    await worker.poll_feed()
    await worker.poll_feed()

    assert caplog.messages == [f"Feed: cannot read {feed_path}: No such file or directory"]


async def test_recovers_when_file_is_recreated(worker, feed_path, session):
    feed_path.unlink()
    await worker.poll_feed()
    feed_path.write_text(VALID_FEED)

    await worker.poll_feed()

    assert (await load_match(session)).home_score == 1


async def test_imports_early_live_record_at_its_kickoff(worker, session, clock):
    clock.advance_time(timedelta(minutes=-61))
    await worker.poll_feed()
    clock.advance_time(timedelta(minutes=1))

    await worker.poll_feed()

    assert (await load_match(session)).status == "live"
