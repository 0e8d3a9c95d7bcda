"""The workbooks that an agency fills in. They have no sample rows, which would get imported."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from ochava.imports.files.limits import MAX_ROW_COUNT
from ochava.imports.models import ResourceType

COLUMN_WIDTH = 24
CURRENCIES = "USD,ARS,UYU,CLP,PYG,UF,UI"
# A column is its header, then after a colon the values that its cells offer.
COLUMNS = {
    (ResourceType.PROPERTIES, "es"): (
        *("Código", "Dirección", "Unidad", "Barrio"),
        "Tipo:Casa,Departamento,Terreno,Local,Oficina,Cochera,Otro",
        *("Operación:Venta,Alquiler", "Precio", f"Moneda:{CURRENCIES}", "Expensas"),
        "Estado:Disponible,Tasación,Reservada,Vendida,Alquilada,Retirada",
        *("Ambientes", "Dormitorios", "Baños", "Superficie cubierta", "Superficie total"),
        *("Descripción", "Propietario", "Teléfono del propietario", "Correo del propietario"),
        *("Latitud", "Longitud", "Fecha de alta"),
    ),
    (ResourceType.PROPERTIES, "en"): (
        *("Code", "Address", "Unit", "Neighborhood"),
        "Type:House,Apartment,Land,Commercial,Office,Garage,Other",
        *("Operation:Sale,Rent", "Price", f"Currency:{CURRENCIES}", "Building fee"),
        "Status:Available,Appraisal,Reserved,Sold,Rented,Withdrawn",
        *("Rooms", "Bedrooms", "Bathrooms", "Covered area", "Total area"),
        *("Description", "Owner", "Owner phone", "Owner email"),
        *("Latitude", "Longitude", "Date added"),
    ),
    (ResourceType.CLIENTS, "es"): (
        *("Nombre y apellido", "Teléfono", "Otro teléfono", "Correo", "Documento"),
        *("Rol:Comprador,Inquilino,Propietario", "Notas", "Operación:Compra,Alquiler"),
        *("Tipo de propiedad", "Zonas de interés", "Precio desde", "Precio hasta"),
        *(f"Moneda:{CURRENCIES}", "Fecha de alta"),
    ),
    (ResourceType.CLIENTS, "en"): (
        *("Full name", "Phone", "Other phone", "Email", "Document"),
        *("Role:Buyer,Tenant,Owner", "Notes", "Operation:Buy,Rent"),
        *("Property type", "Zones", "Min price", "Max price"),
        *(f"Currency:{CURRENCIES}", "Date added"),
    ),
}


def build_template(resource_type: ResourceType, language: str) -> bytes:
    workbook = Workbook()
    sheet = workbook.active
    sheet.title = "Ochava"
    sheet.freeze_panes = "A2"
    for number, column in enumerate(COLUMNS[resource_type, language], start=1):
        header, _, choices = column.partition(":")
        letter = get_column_letter(number)
        sheet.cell(1, number, header).font = Font(bold=True)
        sheet.column_dimensions[letter].width = COLUMN_WIDTH
        # As text, a phone keeps its leading 0 and 250.000 does not become 250.
        sheet.column_dimensions[letter].number_format = "@"
        if choices:
            validation = DataValidation(type="list", formula1=f'"{choices}"')
            validation.add(f"{letter}2:{letter}{MAX_ROW_COUNT + 1}")
            sheet.add_data_validation(validation)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
