import pytest
from sqlalchemy import delete, select

from dev.dev_database import ForeignDatabaseError, prepare_database
from fanfare.models.party import Party


@pytest.mark.parametrize("should_reset", [False, True])
async def test_refuses_database_that_it_did_not_seed(settings, should_reset):
    with pytest.raises(ForeignDatabaseError):
        await prepare_database(settings, should_reset=should_reset)


@pytest.mark.parametrize(
    ("should_reset", "expected_party_names"),
    [(True, ["Family", "Sunday Five-a-side", "Third Floor"]), (False, [])],
)
async def test_only_reset_restores_sample_data(
    dev_settings, dev_session_factory, should_reset, expected_party_names
):
    async with dev_session_factory.begin() as session:
        await session.execute(delete(Party))

    await prepare_database(dev_settings, should_reset=should_reset)

    async with dev_session_factory() as session:
        assert sorted(await session.scalars(select(Party.name))) == expected_party_names
