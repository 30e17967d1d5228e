import csv
import io

ROW = {
    "Order number": "48213",
    "Recipient": "Léa Moreau",
    "Mobile": "06 12 34 56 78",
    "Address": "8, rue de l’Église",
    "Postal code": "01000",
    "Town": "Bourg-en-Bresse",
    "Date": "02/03/2027",
    "Start": "17:30",
    "End": "19:00",
    "Bags": "3",
    "Weight": "light",
    "Tip": "6.50",
    "Age check": "yes",
}


def build_csv(*rows, delimiter=",", encoding="utf-8"):
    output = io.StringIO()
    writer = csv.DictWriter(output, fieldnames=rows[0], delimiter=delimiter)
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode(encoding)


def build_rows(row_count):
    return [{**ROW, "Order number": str(1000 + index)} for index in range(row_count)]
