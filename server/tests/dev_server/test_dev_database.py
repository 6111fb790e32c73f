import pytest

from dev.dev_database import ForeignDatabaseError, prepare_database


@pytest.mark.parametrize("should_reset", [False, True])
async def test_refuses_database_that_it_did_not_seed(settings, should_reset):
    with pytest.raises(ForeignDatabaseError):
        await prepare_database(settings, should_reset=should_reset)
