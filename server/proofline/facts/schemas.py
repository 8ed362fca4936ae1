from typing import Annotated

from pydantic import AfterValidator, Field

from proofline.core.limits import MAX_FACTS, MAX_JOBS
from proofline.core.schemas import ApiModel, Id, LineText, OptionalName, PartialDate, PastedText
from proofline.models.facts import FactSource, JobKind

MAX_LINKS = 10

# The clamp leaves room below the bound for the indexes of facts that are appended later.
SortIndex = Annotated[int, Field(ge=0, lt=2**30), AfterValidator(lambda index: min(index, 2**29))]
Ids = Annotated[list[Id], Field(max_length=MAX_FACTS + 2 * MAX_JOBS)]


class FactItem(ApiModel):
    id: Id
    text: LineText
    source: FactSource = FactSource.MANUAL
    confirmed: bool
    is_on_resume: bool = True
    sort_index: SortIndex | None = None


class ProfileCard(ApiModel):
    full_name: OptionalName = ""
    email: OptionalName = ""
    phone: OptionalName = ""
    city: OptionalName = ""
    links: Annotated[list[OptionalName], Field(max_length=MAX_LINKS)] = []
    confirmed: bool


class EntryCard(ApiModel):
    id: Id
    location: OptionalName = ""
    start_date: PartialDate | None = None
    end_date: PartialDate | None = None
    sort_index: SortIndex | None = None
    confirmed: bool
    facts: list[FactItem] = []


class JobCard(EntryCard):
    kind: JobKind = JobKind.EXPERIENCE
    employer: OptionalName
    title: OptionalName


class EducationCard(EntryCard):
    school: OptionalName
    degree: OptionalName


class FactBaseResponse(ApiModel):
    profile: ProfileCard
    jobs: list[JobCard]
    education: list[EducationCard]
    additional: list[FactItem]
    other_lines: list[FactItem]


class FactBaseUpdate(ApiModel):
    """Creates or updates each listed card and fact. The app generates new ids.

    An omitted fact is kept, so a stale card cannot drop one; only `deletedIds` deletes. A fact that
    is listed under another card moves there. `sortIndex` sets the position of a new row only;
    `orderedIds` reorders existing ones.
    """

    profile: ProfileCard | None = None
    jobs: list[JobCard] = []
    education: list[EducationCard] = []
    additional: list[FactItem] = []
    other_lines: list[FactItem] = []
    deleted_ids: Ids = []
    ordered_ids: Ids = []


class ResumeText(ApiModel):
    text: PastedText


class ResumeDifference(ApiModel):
    """A contact value or a heading of an upload that was not applied over the saved one."""

    text: str
    start_date: PartialDate | None = None
    end_date: PartialDate | None = None


class ResumeImportResponse(ApiModel):
    fact_base: FactBaseResponse
    added_count: int
    differences: list[ResumeDifference]
