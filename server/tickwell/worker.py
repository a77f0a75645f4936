"""The Celery application: task modules, queues and the beat schedule."""

from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from kombu import Queue

from tickwell.config import Settings
from tickwell.observability.logs import bind_log_fields

DEFAULT_QUEUE = "celery"
# Reconciliation restores missing stops. A worker for this queue alone keeps it ahead of cycles.
PROTECTION_QUEUE = "protection"

TASK_MODULES = [
    "tickwell.trading.reconciliation.tasks",
    "tickwell.accounts.tasks",
    "tickwell.trading.dry_run_tasks",
    "tickwell.trading.tasks",
    "tickwell.hosts.tasks",
    "tickwell.leaderboard.tasks",
    "tickwell.notifications.tasks",
    "tickwell.trading.deletion.tasks",
]

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "dispatch-due-ticks": {
        "task": "tickwell.trading.tasks.dispatch_due_ticks",
        "schedule": 0.5,
        "options": {"expires": 5},
    },
    "recover-expired-claims": {
        "task": "tickwell.trading.tasks.recover_expired_claims",
        "schedule": 10,
        "options": {"expires": 10},
    },
    "check-hosts": {
        "task": "tickwell.hosts.tasks.check_hosts",
        "schedule": 2,
        "options": {"expires": 2},
    },
    "dispatch-due-checks": {
        "task": "tickwell.trading.reconciliation.tasks.dispatch_due_checks",
        "schedule": 1,
        "options": {"expires": 2},
    },
    "watch-mark-prices": {
        "task": "tickwell.trading.reconciliation.tasks.watch_mark_prices",
        "schedule": 2,
        "options": {"expires": 2},
    },
    "refresh-rankings": {
        "task": "tickwell.leaderboard.tasks.refresh_rankings",
        "schedule": 2,
        "options": {"expires": 2},
    },
    "delete-ineligible-rankings": {
        "task": "tickwell.leaderboard.tasks.delete_ineligible_rankings",
        "schedule": 10,
        "options": {"expires": 10},
    },
    "start-trading-day": {
        "task": "tickwell.trading.reconciliation.tasks.start_trading_day",
        "schedule": crontab(hour=0, minute=0),
        "options": {"expires": 60},
    },
    "dispatch-messages": {
        "task": "tickwell.notifications.tasks.dispatch_messages",
        "schedule": 1,
        "options": {"expires": 1},
    },
    "poll-messenger": {
        "task": "tickwell.notifications.tasks.poll_messenger",
        "schedule": 2,
        "options": {"expires": 2},
    },
    # After the reconciliation of the day's last fills. The second run replaces a lost first one.
    "record-daily-summaries": {
        "task": "tickwell.notifications.tasks.record_daily_summaries",
        "schedule": crontab(hour=0, minute="10,50"),
    },
    "record-expiry-warnings": {
        "task": "tickwell.notifications.tasks.record_expiry_warnings",
        "schedule": crontab(minute=20),
    },
    "purge-deleted-accounts": {
        "task": "tickwell.trading.deletion.tasks.purge_deleted_accounts",
        "schedule": crontab(minute="*/2"),
    },
    "purge-expired-data": {
        "task": "tickwell.trading.deletion.tasks.purge_expired_data",
        "schedule": crontab(minute=30),
    },
    "purge-unused-accounts": {
        "task": "tickwell.trading.reconciliation.tasks.purge_unused_accounts",
        "schedule": crontab(hour=3, minute=40),
    },
    "purge-expired-sign-ins": {
        "task": "tickwell.accounts.tasks.purge_expired_sign_ins",
        "schedule": crontab(hour=3, minute=10),
    },
}


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                bind_log_fields(task=self.name, task_id=self.request.id)
                return self.run(*args, **kwargs)

    celery = Celery("tickwell", task_cls=AppContextTask, include=TASK_MODULES)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        broker_pool_limit=10,
        # A worker without `--queues` consumes both.
        task_queues=[Queue(name, routing_key=name) for name in (DEFAULT_QUEUE, PROTECTION_QUEUE)],
        task_default_queue=DEFAULT_QUEUE,
        task_routes={"tickwell.trading.reconciliation.tasks.*": {"queue": PROTECTION_QUEUE}},
        task_ignore_result=True,
        # Without it, each gevent task rescans the installed packages' entry points.
        result_backend_thread_safe=True,
        worker_prefetch_multiplier=1,
        timezone="UTC",
        beat_schedule=BEAT_SCHEDULE,
    )
    celery.set_default()
    return celery
