from bluebell.schemas import Schema


class ExportLink(Schema):
    url: str
