"""Measures a workbook before openpyxl, which has no limits of its own, loads it."""

import io
from contextlib import suppress
from xml.parsers import expat
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from spreadsheets.reading.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    check_row_count,
    create_format_error,
    create_size_error,
)

MAX_INFLATED_SIZE = 32 * 1024 * 1024
MAX_ENTRY_COUNT = 500
MAX_ELEMENT_COUNT = 1_500_000
# openpyxl streams rows and shared strings, and holds all other elements in memory.
STREAMED_TAGS = {"row", "si"}
MAX_STREAMED_COUNT = 200_000
MAX_HELD_COUNT = 100_000
VALUE_TAGS = {"v", "is"}


class ElementCounter:
    def __init__(self) -> None:
        self.total_count = 0
        self.streamed_count = 0
        self.held_count = 0
        self.filled_row_count = 0
        self.is_row_empty = False

    def start_entry(self) -> None:
        self.filled_row_count = 0
        self.is_row_empty = False

    def count_element(self, name: str, attributes: object) -> None:
        tag = name.rpartition(":")[2]
        self._count_filled_row(tag)
        self.total_count += 1
        if tag in STREAMED_TAGS:
            self.streamed_count += 1
            self.held_count = 0
        else:
            self.held_count += 1
        if (
            self.total_count > MAX_ELEMENT_COUNT
            or self.streamed_count > MAX_STREAMED_COUNT
            or self.held_count > MAX_HELD_COUNT
        ):
            raise create_size_error("XML elements")

    def _count_filled_row(self, tag: str) -> None:
        """Refuse too many rows here, several times sooner than openpyxl would reach them."""
        if tag == "row":
            self.is_row_empty = True
        elif self.is_row_empty and tag in VALUE_TAGS:
            self.is_row_empty = False
            self.filled_row_count += 1
            check_row_count(self.filled_row_count - HEADER_SEARCH_ROW_COUNT)


def check_archive(content: bytes) -> None:
    """Raise ApiError if loading the workbook would take unbounded time or memory."""
    with ZipFile(io.BytesIO(content)) as archive:
        entries = archive.infolist()
        if len(entries) > MAX_ENTRY_COUNT:
            raise create_size_error(f"{MAX_ENTRY_COUNT} archive entries")
        # zipfile inflates a deflated entry in chunks, and never beyond its declared size.
        if any(entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED) for entry in entries):
            raise create_format_error()
        if sum(entry.file_size for entry in entries) > MAX_INFLATED_SIZE:
            raise create_size_error(f"{MAX_INFLATED_SIZE} inflated bytes")

        counter = ElementCounter()
        for entry in entries:
            counter.start_entry()
            parser = expat.ParserCreate()
            parser.StartElementHandler = counter.count_element
            parser.EntityDeclHandler = _refuse_entity
            with archive.open(entry) as stream:
                entry_content = stream.read(entry.file_size + 1)
            # An entry may be an image. openpyxl reports invalid XML in the entries that it needs.
            with suppress(expat.ExpatError):
                parser.Parse(entry_content, True)


def _refuse_entity(*declaration: object) -> None:
    """No spreadsheet program declares XML entities, whose expansion is unbounded."""
    raise create_format_error()
