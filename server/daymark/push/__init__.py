"""Socket.IO connections and the events that are pushed to them."""
