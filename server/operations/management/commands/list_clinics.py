from django.core.management import BaseCommand

from clinics.models import Clinic


class Command(BaseCommand):
    help = "Print the id, next bill number and name of every clinic."

    def handle(self, **options: object) -> None:
        for clinic in Clinic.objects.order_by("name"):
            self.stdout.write(f"{clinic.id}\t{clinic.next_bill_no}\t{clinic.name}")
