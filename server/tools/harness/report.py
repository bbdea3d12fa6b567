import json
import os
import platform
from dataclasses import dataclass, field


@dataclass
class Report:
    """Prints each figure beside its target as it is measured, and all of them as JSON at the end."""

    results: list[dict[str, object]] = field(default_factory=list)
    start_load_average: float = field(default_factory=lambda: os.getloadavg()[0])

    def add_result(
        self, name: str, value: float, target: float | None, *, is_minimum: bool = False, **details: float
    ) -> None:
        """Record `value`, which must be at most `target`, or at least `target` when `is_minimum`."""
        is_met = target is None or (value >= target if is_minimum else value <= target)
        details = {key: round(detail, 2) for key, detail in details.items()}
        self.results.append(
            {"name": name, "value": round(value, 2), "target": target, "is_met": is_met, **details}
        )
        bound = "none" if target is None else f"{'>=' if is_minimum else '<='} {target:g}"
        notes = " ".join(f"{key}={detail:g}" for key, detail in details.items())
        print(f"{name:<72}{value:8.2f}  {bound:<8}{'ok' if is_met else 'MISS':<6}{notes}", flush=True)

    def print_summary(self) -> None:
        summary = {
            "platform": platform.platform(),
            "python": platform.python_version(),
            "cpu_count": os.cpu_count(),
            "start_load_average": round(self.start_load_average, 2),
            "misses": [result["name"] for result in self.results if not result["is_met"]],
            "results": self.results,
        }
        print(json.dumps(summary))
