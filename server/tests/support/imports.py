from io import BytesIO

from openpyxl import Workbook, load_workbook

from tests.support.cases import CASES_DIRECTORY


def read_sample(name):
    return (CASES_DIRECTORY / "import" / name).read_bytes()


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_numbered_csv(row_count):
    return build_csv("name;phone;balance", *(f"Müşteri {index};532{index:07};10" for index in range(row_count)))


def build_xlsx(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_import(client, content, path="/customers/import", **fields):
    return client.post(path, data=fields, files={"file": ("customers", content)})


async def import_file(client, content, **options):
    response = await post_import(client, content, **options)
    assert response.status_code == 200, response.text
    return response.json()


async def preview_file(client, content, **fields):
    return await import_file(client, content, path="/customers/import/preview", **fields)


async def list_customers(client):
    return (await client.get_json("/customers"))["items"]


async def export_business(client, **params):
    response = await client.get("/business/export", params=params)
    assert response.status_code == 200, response.text
    return response.content


async def export_workbook(client, **params):
    return load_workbook(BytesIO(await export_business(client, **params)))


async def merge_customers(client, customer, duplicate):
    response = await client.post(f"/customers/{customer['id']}/merge", json={"duplicateId": duplicate["id"]})
    assert response.status_code == 204, response.text


async def erase_customer(client, customer):
    response = await client.post(f"/customers/{customer['id']}/erase")
    assert response.status_code == 204, response.text
