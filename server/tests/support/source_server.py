"""A loopback HTTP server with a small catalog, which each test can modify or break."""

import gzip
from collections import Counter

from werkzeug import Request, Response

RATES = "<Envelope><Cube><Cube time='2027-01-04'><Cube currency='USD' rate='1.1'/></Cube></Cube></Envelope>"  # noqa: E501
TABLES = {
    "themes": "id,name,parent_id\n1,Botanicals,\n2,Technic,\n",
    "sets": (
        "set_num,name,year,theme_id,num_parts,img_url\n"
        "10281-1,Bonsai Tree,2021,1,878,\n"
        "42115-1,Lamborghini Sián FKP 37,2020,2,3696,https://images.example/42115.jpg\n"
    ),
    "minifigs": "fig_num,name,num_parts,img_url\nfig-1,Driver,4,\nfig-2,Gardener,4,\n",
    "inventories": "id,version,set_num\n1,1,10281-1\n2,1,42115-1\n",
    "inventory_minifigs": "inventory_id,fig_num,quantity\n2,fig-1,1\n",
    "inventory_sets": "inventory_id,set_num,quantity\n99,10281-1,1\n",
}
SET_DETAILS = (
    "Number,EAN,RRP (USD),RRP (EUR),Value new (USD),Exit date\n"
    "10281-1,5702016914719,49.99,44.99,70,31/12/2027\n"
)


class SourceServer:
    def __init__(self) -> None:
        self.files = {
            "eurofxref-daily.xml": RATES.encode(),
            "set_details.csv": SET_DETAILS.encode(),
        }
        self.queued_responses: dict[str, list[Response]] = {}
        self.request_counts: Counter[str] = Counter()
        for table, text in TABLES.items():
            self.set_table(table, text)

    def set_table(self, table: str, text: str) -> None:
        self.files[f"{table}.csv.gz"] = gzip.compress(text.encode())

    def set_set_count(self, set_count: int) -> None:
        rows = [f"{index}-1,Set {index},2020,1,10,\n" for index in range(set_count - 2)]
        self.set_table("sets", TABLES["sets"] + "".join(rows))

    def handle_request(self, request: Request) -> Response:
        file_name = request.path.lstrip("/")
        self.request_counts[file_name] += 1
        if self.queued_responses.get(file_name):
            return self.queued_responses[file_name].pop(0)
        return Response(self.files[file_name]) if file_name in self.files else Response(status=404)
