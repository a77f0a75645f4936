import pytest
from sqlalchemy import event

from tickwell.decisions import failures
from tickwell.decisions.models import Decision, TimelineEvent
from tickwell.decisions.timeline import complete_decision, fail_decision, record_timeline_event
from tickwell.extensions import db
from tickwell.risk.validation import Validation


@pytest.fixture
def bot(create_bot):
    return create_bot()


@pytest.fixture
def add_entries(bot):
    """Add one entry for each name, oldest first. The name becomes its summary."""

    def add_named_entries(*names, dry_run=False):
        for name in names:
            if name == "stopHit":
                record_timeline_event(bot, TimelineEvent.STOP_HIT, name, "BTC")
                continue
            decision = Decision(user_id=bot.user_id, bot_id=bot.id, summary=name, dry_run=dry_run)
            db.session.add(decision)
            db.session.flush()
            if name in list(Validation):
                decision.validation = Validation(name)
                decision.action = [{"action": "close", "symbol": "BTC", "validation": name}]
            if name == "error":
                fail_decision(decision, failures.INTERRUPTED)
            else:
                complete_decision(decision)

    return add_named_entries


@pytest.fixture
def get_page(client, bot):
    return lambda **query: client.get(f"/bots/{bot.id}/decisions", query_string=query).json


def list_summaries(page):
    return [item["summary"] for item in page["items"]]


def test_default_list_has_every_entry_newest_first(add_entries, get_page):
    add_entries("hold", "hold", "accepted", "stopHit")

    assert list_summaries(get_page()) == ["stopHit", "accepted", "hold", "hold"]


def test_pages_continue_at_the_cursor_while_entries_arrive(add_entries, get_page):
    add_entries("first", "second", "third")
    first_page = get_page(limit=2)
    add_entries("fourth")

    last_page = get_page(limit=2, cursor=first_page["nextCursor"])

    assert (list_summaries(last_page), last_page["nextCursor"]) == (["first"], None)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("trades", ["stopHit", "trimmed", "accepted"]),
        ("holds", ["hold"]),
        ("trimmed", ["trimmed"]),
        ("rejected", ["rejected"]),
        ("errors", ["error"]),
    ],
)
def test_filter_selects_its_entries(add_entries, get_page, name, expected):
    add_entries("hold", "accepted", "trimmed", "rejected", "error", "stopHit")

    assert list_summaries(get_page(filter=name)) == expected


def test_each_run_of_holds_collapses_into_its_newest_with_a_count(add_entries, get_page):
    add_entries("a", "b", "c", "stopHit", "d", "e")

    items = get_page(collapseHolds=True)["items"]

    assert [(item["summary"], item["holdCount"]) for item in items] == [
        ("e", 2),
        ("stopHit", 0),
        ("c", 3),
    ]


def test_dry_runs_are_listed_only_when_asked_for(add_entries, get_page):
    add_entries("live")
    add_entries("dry", dry_run=True)

    assert list_summaries(get_page(collapseHolds=True)) == ["live"]
    assert list_summaries(get_page(dryRun=True)) == ["dry"]


def test_query_count_does_not_depend_on_the_number_of_entries(add_entries, get_page):
    def count_queries():
        statements = []

        def record_statement(connection, cursor, statement, *args):
            statements.append(statement)

        db.session.commit()
        event.listen(db.engine, "before_cursor_execute", record_statement)
        get_page()
        event.remove(db.engine, "before_cursor_execute", record_statement)
        return len(statements)

    add_entries("accepted")
    query_count = count_queries()
    add_entries(*["accepted", "hold"] * 15)

    assert count_queries() == query_count


def test_decision_of_another_user_is_not_found(add_entries, get_page, other_client):
    add_entries("hold")

    response = other_client.get(f"/decisions/{get_page()['items'][0]['id']}")

    assert response.status_code == 404


def test_event_has_a_detail_without_a_snapshot(add_entries, get_page, client):
    add_entries("stopHit")

    detail = client.get(f"/decisions/{get_page()['items'][0]['id']}").json

    assert (detail["event"], detail["symbol"], detail["modelInput"]) == ("stopHit", "BTC", None)


def test_since_and_until_select_one_run_of_holds(add_entries, get_page):
    add_entries("earlier", "accepted", "first", "second", "accepted", "later")
    run = get_page(collapseHolds=True)["items"][2]

    page = get_page(filter="holds", since=run["holdingSince"], until=run["at"])

    assert list_summaries(page) == ["second", "first"]


def test_since_outside_the_supported_range_is_refused(get_page):
    assert "since" in get_page(since="0001-01-01T00:00:00+05:00")["fields"]
