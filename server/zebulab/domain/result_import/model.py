"""The input and output of the mapper."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from functools import cached_property

from zebulab.domain.analytes import AnalyteDefinition
from zebulab.domain.enums import Species
from zebulab.domain.fields import CamelModel
from zebulab.domain.result_values import ResultValue


class UnmappableTableError(ValueError):
    """No row can be imported. The message is shown to the technician."""


@dataclass(frozen=True)
class TableRow:
    line_number: int
    cells: Sequence[str]

    def get_cell(self, column_index: int) -> str:
        return self.cells[column_index] if column_index < len(self.cells) else ""

    @cached_property
    def width(self) -> int:
        """The cell count without trailing empty cells."""
        return max((index + 1 for index, cell in enumerate(self.cells) if cell), default=0)


@dataclass(frozen=True)
class OrderedAnalyte:
    analysis_code: str
    analysis_name: str
    definition: AnalyteDefinition

    @property
    def key(self) -> str:
        return f"{self.analysis_code}/{self.definition.code}"


@dataclass(frozen=True)
class OrderedSample:
    index: int
    animal_ref: str
    species: Species
    entry_refusal: str | None
    analytes: Mapping[str, OrderedAnalyte]
    """By `OrderedAnalyte.key`."""


@dataclass(frozen=True)
class TargetOrder:
    code: str
    samples: Mapping[int, OrderedSample]
    """By `OrderedSample.index`."""


class ImportOption(CamelModel):
    value: str
    label: str
    description: str = ""


class ImportQuestion(CamelModel):
    """An ambiguity of the table. A null answer blocks the import."""

    id: str
    prompt: str
    options: list[ImportOption]
    answer: str | None


class ImportExclusion(CamelModel):
    """A row or value that is not imported: refused if it is faulty, otherwise skipped."""

    line_number: int
    subject: str
    reason: str
    is_refused: bool


@dataclass(frozen=True)
class MappedValue:
    line_number: int
    sample: OrderedSample
    analyte: OrderedAnalyte
    source_text: str
    value: ResultValue


@dataclass
class TableMapping:
    answers: Mapping[str, str]
    values: list[MappedValue] = field(default_factory=list)
    exclusions: list[ImportExclusion] = field(default_factory=list)
    questions: dict[str, ImportQuestion] = field(default_factory=dict)
    refusal: str | None = None

    def ask_question(
        self, question_id: str, prompt: str, options: list[ImportOption], default: str | None = None
    ) -> str | None:
        """Record the question, and return its answer if that is one of `options`."""
        answer = self.answers.get(question_id)
        if answer not in {option.value for option in options}:
            answer = default
        self.questions[question_id] = ImportQuestion(
            id=question_id, prompt=prompt, options=options, answer=answer
        )
        return answer

    def exclude_row(
        self, row: TableRow, subject: str, reason: str, *, is_refused: bool = False
    ) -> None:
        self.exclusions.append(
            ImportExclusion(
                line_number=row.line_number, subject=subject, reason=reason, is_refused=is_refused
            )
        )
