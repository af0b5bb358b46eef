from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import Member
from sync.entities import Scope
from sync.handlers.base import Edit, EntityHandler, check_permission
from sync.ops import Op
from sync.references import check_line_variants
from visits.models import ScheduleTemplate
from visits.serializers import ScheduleTemplateSerializer


class ScheduleTemplateHandler(EntityHandler[ScheduleTemplate]):
    model = ScheduleTemplate
    serializer_class = ScheduleTemplateSerializer
    is_deletable = True
    immutable_fields = ("ownerId",)

    def select_visible(self, member: Member) -> QuerySet[ScheduleTemplate]:
        return super().select_visible(member).filter(Q(owner=None) | Q(owner=member))

    def get_scope(self, row: ScheduleTemplate) -> Scope:
        return Scope(owner_id=row.owner_id)

    def authorize(self, op: Op, stored: ScheduleTemplate | None) -> None:
        if stored is not None:
            _check_ownership(op.member, stored)

    def save(self, op: Op, edit: Edit[ScheduleTemplate]) -> None:
        template = edit.row
        _check_ownership(op.member, template)
        check_line_variants(op, [UUID(line["variantId"]) for line in template.lines])
        op.lock.save_record(template)


def _check_ownership(member: Member, template: ScheduleTemplate) -> None:
    if template.owner_id is None:
        check_permission(member.is_admin, "the admin role")
    else:
        check_permission(template.owner_id == member.id, "the template's owner")
