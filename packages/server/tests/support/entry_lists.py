import io
import json

from openpyxl import Workbook

from tests.support.organiser import OrganiserClient, get_member_names


class EntryListClient(OrganiserClient):
    """The owner of an event with the categories MS A, WS A and XD A."""

    def __init__(self, client):
        super().__init__(client)
        self.categories = {
            discipline: self.create_category(f"{discipline} A", discipline) for discipline in ("MS", "WS", "XD")
        }

    def preview_file(self, content, **options):
        return self.upload_file("import/preview", content, options)

    def import_file(self, content, **options):
        return self.upload_file("import", content, options)

    def upload_file(self, action, content, options):
        data = content.encode() if isinstance(content, str) else content
        form = {"file": (io.BytesIO(data), "entries")} | (
            {"options": json.dumps(options, default=str)} if options else {}
        )
        return self.send_request("POST", f"{self.event_path}/entries/{action}", data=form)

    def summarise_entries(self):
        return [(item["categoryName"], get_member_names(item), item["seed"]) for item in self.list_entries()["items"]]


def build_xlsx(rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
