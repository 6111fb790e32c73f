import re

import pytest

from fanfare.models.tournament import Team
from fanfare.standings.table import MatchResult, order_teams

GROUP_G_2002 = "CRO 0-1 MEX, ITA 2-0 ECU, ITA 1-2 CRO, MEX 2-1 ECU, MEX 1-1 ITA, ECU 1-0 CRO"
# AAA and BBB are level on points, goal difference and goals. BBB won their match.
LEVEL_OVERALL = "BBB 1-0 AAA, AAA 1-0 CCC, DDD 1-0 BBB"
# Among three level teams CCC scored least. That leaves AAA and BBB level, and BBB won their match.
THREE_WAY_TIE = "BBB 2-1 AAA, CCC 1-0 BBB, AAA 1-0 CCC, AAA 9-0 DDD, BBB 1-0 DDD, CCC 1-0 DDD"


def order_group(results_text, tie_break, **tie_break_ranks):
    results = [
        MatchResult(home, away, int(home_score), int(away_score))
        for home, home_score, away_score, away in re.findall(r"(\w+) (\d)-(\d) (\w+)", results_text)
    ]
    team_ids = sorted(set(re.findall(r"[A-Z]{3}", results_text)), reverse=True)
    teams = [
        Team(id=code, name=code, tie_break_rank=tie_break_ranks.get(code)) for code in team_ids
    ]
    return " ".join(team.id for team in order_teams(teams, results, tie_break))


@pytest.mark.parametrize(
    ("results_text", "tie_break", "expected_order"),
    [
        (GROUP_G_2002, "goalDifference", "MEX ITA CRO ECU"),
        (GROUP_G_2002, "headToHead", "MEX ITA ECU CRO"),
        (LEVEL_OVERALL, "goalDifference", "DDD BBB AAA CCC"),
        (THREE_WAY_TIE, "headToHead", "BBB AAA CCC DDD"),
        ("AAA 0-0 BBB, AAA 1-0 CCC, BBB 2-0 CCC", "headToHead", "BBB AAA CCC"),
        ("AAA 0-0 BBB, AAA 1-0 CCC, BBB 2-1 CCC", "goalDifference", "BBB AAA CCC"),
        ("BBB 1-1 AAA", "goalDifference", "AAA BBB"),
        ("BBB 1-1 AAA", "headToHead", "AAA BBB"),
    ],
)
def test_orders_group(results_text, tie_break, expected_order):
    assert order_group(results_text, tie_break) == expected_order


@pytest.mark.parametrize("tie_break", ["goalDifference", "headToHead"])
def test_tie_break_rank_decides_before_name(tie_break):
    assert order_group("AAA 1-1 BBB", tie_break, AAA=2, BBB=1) == "BBB AAA"
