from celery import shared_task

from clinics.models import Clinic
from media.cleanup import delete_orphaned_files, delete_unused_logos


@shared_task
def delete_unused_media() -> None:
    for clinic in Clinic.objects.all():
        delete_orphaned_files(clinic)
        delete_unused_logos(clinic)
