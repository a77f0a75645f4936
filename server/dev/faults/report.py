"""What a run did and found."""

from collections import Counter
from dataclasses import dataclass, field

from dev.faults.plan import Kind, Step


@dataclass
class Report:
    fault_counts: Counter[tuple[Kind, Step]] = field(default_factory=Counter)
    # For each round, the seconds from recovery until every position had a stop.
    protection_delays: list[float] = field(default_factory=list)
    # Cycles by status or failure reason, and the exchange's orders by kind.
    cycle_counts: Counter[str] = field(default_factory=Counter)
    order_counts: Counter[str] = field(default_factory=Counter)
    fill_count: int = 0
    # How often three failed cycles put a bot in `error`. Its owner started it again.
    error_count: int = 0
    deciding_seconds: float = 0

    order_violations: list[str] = field(default_factory=list)
    stop_violations: list[str] = field(default_factory=list)
    fill_violations: list[str] = field(default_factory=list)
    liveness_violations: list[str] = field(default_factory=list)

    def list_violations(self) -> list[str]:
        return [
            *self.order_violations,
            *self.stop_violations,
            *self.fill_violations,
            *self.liveness_violations,
        ]

    def list_missing_kinds(self) -> list[Kind]:
        applied_kinds = {kind for kind, _ in self.fault_counts}
        return [kind for kind in Kind if kind not in applied_kinds]


def format_report(report: Report) -> str:
    counts = report.fault_counts
    rows: list[list[object]] = [["", *Kind]]
    rows += [[step, *(counts[kind, step] or "." for kind in Kind)] for step in Step]
    rows.append(["total", *(sum(counts[kind, step] for step in Step) for kind in Kind)])
    widths = [max(len(str(cell)) for cell in column) for column in zip(*rows, strict=True)]
    table = [" ".join(map(str.rjust, map(str, row), widths)) for row in rows]
    violations = report.list_violations()
    return "\n".join(
        [
            *table,
            f"Faults: {counts.total()} in {len(report.protection_delays)} rounds",
            f"Cycles: {format_counts(report.cycle_counts)}",
            f"Orders: {format_counts(report.order_counts)}",
            f"Fills: {report.fill_count}",
            f"Longest wait for a stop after recovery: {max(report.protection_delays):.1f} s",
            f"Runs ended by three failed cycles: {report.error_count}",
            f"Wait for every bot to decide again: {report.deciding_seconds:.0f} s",
            f"Violations: {len(violations)}",
            *violations,
        ]
    )


def format_counts(counts: Counter[str]) -> str:
    return ", ".join(f"{count} {name}" for name, count in counts.most_common())
