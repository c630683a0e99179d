"""The demo lab's orders, as data."""

from dataclasses import dataclass, field
from typing import Literal


@dataclass(frozen=True)
class AmendmentPlan:
    days_ago: int
    reason: str
    # The first sample's corrected values, by analyte code.
    values: dict[str, str]


@dataclass(frozen=True)
class OrderPlan:
    days_ago: int
    farm_name: str
    species: str
    sample_type: str
    analysis_codes: list[str]
    animal_refs: list[str]
    stage: Literal[
        "awaiting_approval", "rejected", "pending", "cancelled", "testing", "ready", "delivered"
    ] = "delivered"
    notes: str = ""
    comments: str = ""
    # Sample indexes, from 1. A positive sample of an analyte with a range is high.
    positive_indexes: tuple[int, ...] = ()
    inconclusive_indexes: tuple[int, ...] = ()
    missing_indexes: tuple[int, ...] = ()
    # By analyte code. They apply to every sample.
    values: dict[str, str] = field(default_factory=dict)
    # How many samples are final at the stage "testing".
    final_count: int = 0
    # The veterinarian who places the order. Without one, the farm's owner does.
    vet_name: str | None = None
    # Whether the owner shares the results with `vet_name` on approval.
    is_shared: bool = False
    reject_reason: str = ""
    amendment: AmendmentPlan | None = None


def list_tags(herd_mark: int, count: int) -> list[str]:
    return [f"UK {herd_mark} {index * 3 % 7 + 1}00{388 + index}" for index in range(count)]


def list_numbered(label: str, count: int) -> list[str]:
    return [f"{label} {number}" for number in range(1, count + 1)]


MARTA = "Marta Vidal"
COWS = list_tags(123456, 60)
EWES = list_tags(704218, 20)
DAIRY = ("Millbrook Dairy", "cattle")
KENNELS = "Millbrook Kennels"
FLOCK = ("High Fell Flock", "sheep")
FINISHERS = ("Oakridge Finishers", "pig")
SOWS = ("Oakridge Breeding Unit", "pig")
YARD = ("Wye Valley Yard", "horse")
LAYERS = ("Larkhill Layers", "poultry")


def list_johnes_plans() -> list[OrderPlan]:
    """Quarterly tests of the dairy herd, with a rising share of positive cows."""
    # (days ago, sample count, positive indexes, inconclusive indexes, comments)
    rows = [
        (292, 54, (11,), (), ""),
        (201, 56, (11,), (32,), "Retest the inconclusive animal in 8 to 12 weeks."),
        (110, 58, (11, 32), (7,), "Retest the inconclusive animal in 8 to 12 weeks."),
        (
            19,
            60,
            (7, 11, 32, 48),
            (19, 53),
            "Retest the two inconclusive animals in 8 to 12 weeks.",
        ),
    ]
    return [
        OrderPlan(
            days_ago,
            *DAIRY,
            "serum",
            ["MAP-AB"],
            COWS[:sample_count],
            positive_indexes=positive_indexes,
            inconclusive_indexes=inconclusive_indexes,
            comments=comments,
            vet_name=MARTA,
            is_shared=True,
        )
        for days_ago, sample_count, positive_indexes, inconclusive_indexes, comments in rows
    ]


def list_kidney_plans() -> list[OrderPlan]:
    """One dog's biochemistry, with rising creatinine and urea and falling albumin."""
    rows = [
        (276, {"CREA": "1.1", "BUN": "19", "ALB": "3.6"}, ""),
        (185, {"CREA": "1.4", "BUN": "24", "ALB": "3.3"}, ""),
        (94, {"CREA": "1.9", "BUN": "31", "ALB": "2.8", "TBIL": "<0.1"}, ""),
        (
            3,
            {"CREA": "2.4", "BUN": "39", "ALB": "2.1", "TBIL": "<0.1"},
            "No haemolysis or lipaemia. Creatinine was confirmed on a second run.",
        ),
    ]
    return [
        OrderPlan(
            days_ago,
            KENNELS,
            "dog",
            "serum",
            ["CHEM-SA"],
            ["Bruno"],
            values=values,
            comments=comments,
        )
        for days_ago, values, comments in rows
    ]


def list_published_plans() -> list[OrderPlan]:
    bulk_milk_plans = [
        OrderPlan(days_ago, *DAIRY, "bulk_tank_milk", ["SCC-BULK"], ["Bulk tank"])
        for days_ago in range(355, 30, -30)
    ]
    return [
        *bulk_milk_plans,
        *list_johnes_plans(),
        *list_kidney_plans(),
        OrderPlan(300, *FLOCK, "serum", ["SRLV-AB"], EWES, vet_name=MARTA, is_shared=True),
        OrderPlan(240, *FINISHERS, "serum", ["PRRS-AB"], list_numbered("Pen", 30)),
        OrderPlan(210, *YARD, "serum", ["EIA-AGID"], ["Juniper", "Clover", "Major Tom"]),
        OrderPlan(170, *DAIRY, "ear_notch", ["BVD-AG"], list_tags(123457, 14)),
        OrderPlan(
            150,
            *LAYERS,
            "serum",
            ["NDV-AB", "IBV-AB"],
            ["House 3"] * 20,
            positive_indexes=tuple(range(1, 20)),
        ),
        OrderPlan(
            120,
            *FLOCK,
            "faeces",
            ["FEC"],
            EWES[:10],
            positive_indexes=(2, 7),
            missing_indexes=(10,),
            comments="Two counts are above the threshold.",
        ),
        OrderPlan(75, KENNELS, "cat", "serum", ["FELV-FIV", "TT4"], ["Mabel"]),
        OrderPlan(
            60, *SOWS, "oral_fluid", ["PRRS-PCR"], list_numbered("Room", 6), positive_indexes=(4,)
        ),
        OrderPlan(
            45,
            *DAIRY,
            "milk",
            ["MAST-CULT"],
            COWS[4:5],
            positive_indexes=(1,),
            values={
                "ORGANISM": "Streptococcus uberis",
                "PEN": "S",
                "AMP": "S",
                "ERY": "R",
                "TET": "I",
            },
        ),
        OrderPlan(33, *YARD, "edta_blood", ["CBC"], ["Juniper"], vet_name=MARTA, is_shared=True),
        OrderPlan(
            28,
            KENNELS,
            "dog",
            "edta_blood",
            ["CBC"],
            ["Tess"],
            vet_name=MARTA,
            values={"PLT": "31"},
            amendment=AmendmentPlan(
                25, "The platelet count was typed with a digit missing.", {"PLT": "312"}
            ),
        ),
    ]


def list_open_plans() -> list[OrderPlan]:
    return [
        OrderPlan(40, *FLOCK, "faeces", ["FEC"], EWES[:4], "cancelled"),
        OrderPlan(
            8,
            *SOWS,
            "serum",
            ["PRRS-AB", "MHYO-AB"],
            list_numbered("Sow", 12),
            "testing",
            vet_name=MARTA,
        ),
        OrderPlan(
            3,
            *DAIRY,
            "serum",
            ["BVD-AG"],
            COWS[:24],
            "testing",
            positive_indexes=(3,),
            missing_indexes=(24,),
            final_count=15,
            vet_name=MARTA,
        ),
        OrderPlan(2, *YARD, "serum", ["CHEM-LA"], ["Clover"], "ready", values={"CK": "910"}),
        OrderPlan(2, KENNELS, "dog", "serum", ["CHEM-SA"], ["Tess", "Moss"], "testing"),
        OrderPlan(
            1,
            *FLOCK,
            "faeces",
            ["FEC"],
            EWES[10:],
            "pending",
            notes="Lambs were drenched three weeks ago.",
        ),
        OrderPlan(0, *LAYERS, "boot_swab", ["SALM-CULT"], ["House 1", "House 2"], "pending"),
    ]


def list_unapproved_plans() -> list[OrderPlan]:
    return [
        OrderPlan(
            2,
            *YARD,
            "serum",
            ["EIA-AGID"],
            ["Juniper", "Major Tom"],
            "rejected",
            vet_name=MARTA,
            reject_reason="Both were tested for the sale last week.",
        ),
        OrderPlan(
            1,
            *DAIRY,
            "serum",
            ["MAP-AB"],
            [COWS[18], COWS[52]],
            "awaiting_approval",
            vet_name=MARTA,
            notes="Retest of the two inconclusive cows.",
        ),
        OrderPlan(0, *FLOCK, "serum", ["SRLV-AB"], EWES[:12], "awaiting_approval", vet_name=MARTA),
        OrderPlan(
            0,
            *FINISHERS,
            "serum",
            ["PRRS-AB"],
            list_numbered("Pen", 30),
            "awaiting_approval",
            vet_name=MARTA,
        ),
    ]


def list_order_plans() -> list[OrderPlan]:
    """Oldest first, so that codes rise with the date."""
    plans = [*list_published_plans(), *list_open_plans(), *list_unapproved_plans()]
    return sorted(plans, key=lambda plan: -plan.days_ago)
