from dateutil.relativedelta import relativedelta

from dev.server.demo.client import DemoAgency

MONTH_COUNT = 13
MONTHLY_INFLATION = 0.02

# category, note, day of the month, today's amount, currency, months between two expenses
RECURRING_EXPENSES = (
    ("Alquiler de oficina", "Local de Av. Santa Fe", 1, 420_000, "ARS", 1),
    ("Sueldos", "Administración", 4, 780_000, "ARS", 1),
    ("Servicios", "Luz, internet y telefonía", 9, 86_000, "ARS", 1),
    ("Impuestos", "Ingresos brutos", 16, 135_000, "ARS", 1),
    ("Marketing", "Campaña en redes", 7, 120, "USD", 2),
    ("Honorarios", "Estudio contable", 21, 210_000, "ARS", 3),
    ("Cartelería", "Impresión de lonas", 12, 94_000, "ARS", 4),
    ("Movilidad", None, 24, 38_000, "ARS", 2),
)


def seed_expenses(demo: DemoAgency) -> None:
    today = demo.get_date()
    for category, note, day, amount, currency, interval in RECURRING_EXPENSES:
        for months_ago in range(0, MONTH_COUNT, interval):
            date = today - relativedelta(months=months_ago, day=day)
            factor = demo.random.uniform(0.92, 1.08) / (1 + MONTHLY_INFLATION) ** months_ago
            body = {
                "category": category,
                "note": note,
                "amount": round(amount * factor, -2) if currency == "ARS" else amount,
                "currency": currency,
                "date": date.isoformat(),
            }
            if date <= today:
                demo.post("/expenses", body)
