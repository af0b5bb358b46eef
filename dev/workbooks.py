"""Converts between JSON rows and .xlsx on standard input and output, for the app's tests."""

import io
import json
import sys

from openpyxl import Workbook, load_workbook


def write_workbook(rows_json: bytes) -> bytes:
    workbook = Workbook()
    for row in json.loads(rows_json):
        workbook.worksheets[0].append(row)
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def read_workbook(content: bytes) -> bytes:
    sheets = {sheet.title: list(sheet.values) for sheet in load_workbook(io.BytesIO(content))}
    return json.dumps(sheets, default=lambda value: value.isoformat()).encode()


if __name__ == "__main__":
    convert = {"write": write_workbook, "read": read_workbook}[sys.argv[1]]
    sys.stdout.buffer.write(convert(sys.stdin.buffer.read()))
