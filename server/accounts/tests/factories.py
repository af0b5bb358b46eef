import factory

from accounts.models import Member, Role
from clinics.locking import lock_clinic
from clinics.tests.factories import ClinicFactory

PASSWORD = "pomegranate-season"


class MemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Member

    clinic = factory.SubFactory(ClinicFactory)
    name = factory.Sequence(lambda index: f"Member {index}")
    email = factory.Sequence(lambda index: f"member{index}@example.com")
    password = factory.django.Password(PASSWORD)
    role = Role.CONSULTANT

    @classmethod
    def _create(cls, model_class, **fields):
        member = model_class(**fields)
        with lock_clinic(member.clinic_id) as lock:
            lock.save_record(member)
        member.clinic.change_version = member.version
        return member


def create_wrong_code(code):
    return "111111" if code == "000000" else "000000"
