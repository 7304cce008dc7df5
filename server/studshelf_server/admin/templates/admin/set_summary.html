{{ listing.set.set_num }} · {{ listing.theme_name }} · {{ listing.set.year }} · {{ ui.count(listing.set.num_parts, "piece") }}
