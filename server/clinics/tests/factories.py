import factory

from clinics.models import Clinic


class ClinicFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Clinic

    name = factory.Sequence(lambda index: f"Clinic {index}")
    version = 1
    change_version = 1
