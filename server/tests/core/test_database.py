from sqlalchemy import text


async def test_sets_idle_transaction_timeout_to_15_seconds(session):
    timeout = await session.scalar(text("SHOW idle_in_transaction_session_timeout"))

    assert timeout == "15s"
